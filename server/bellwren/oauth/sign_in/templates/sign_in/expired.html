{% extends "sign_in/layout.html" %}
{% set pose = "asleep" %}

{% block heading %}This sign-in expired{% endblock %}

{% block content %}
<p>Go back to your assistant and connect again. Bellwren will show you four new words.</p>
{% include "sign_in/return_link.html" %}
{% endblock %}
