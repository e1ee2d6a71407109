{% extends "sign_in/layout.html" %}
{% set pose = "puzzled" %}

{% block heading %}{{ error.title }}{% endblock %}

{% block content %}
<p>{{ error.explanation }}</p>
{% if error.args %}<p class="detail"><code>{{ error }}</code></p>{% endif %}
{% if return_url %}<a class="button" href="{{ return_url }}">Go to {{ return_host }}</a>{% endif %}
{% endblock %}
