{% extends "sign_in/layout.html" %}
{% set pose = "puzzled" %}

{% block heading %}Too many attempts{% endblock %}

{% block content %}
<p>To keep your alarms safe, this sign-in has ended. Go back to your assistant and connect again.</p>
{% include "sign_in/return_link.html" %}
{% endblock %}
