{% extends "sign_in/layout.html" %}
{% set pose = "happy" %}

{% block head %}<meta http-equiv="refresh" content="0; url={{ continue_url }}">{% endblock %}

{% block heading %}You’re connected{% endblock %}

{% block content %}
<p>Try asking your assistant:<br>“Wake me at 7 tomorrow.”</p>
{% include "sign_in/return_link.html" %}
{% endblock %}
