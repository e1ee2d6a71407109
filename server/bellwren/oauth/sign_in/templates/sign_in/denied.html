{% extends "sign_in/layout.html" %}
{% set pose = "waiting" %}

{% block head %}<meta http-equiv="refresh" content="2; url={{ continue_url }}">{% endblock %}

{% block heading %}Not connected{% endblock %}

{% block content %}
<p>The request was denied on your phone, so nothing was shared. Taking you back now.</p>
{% include "sign_in/return_link.html" %}
{% endblock %}
