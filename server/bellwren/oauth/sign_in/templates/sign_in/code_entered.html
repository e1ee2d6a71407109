{% extends "sign_in/layout.html" %}
{% set pose = "waiting" %}

{% block head %}
<script type="module" src="{{ url_for('sign_in.static', filename='poll-state.js') }}"></script>
<noscript><meta http-equiv="refresh" content="3"></noscript>
{% endblock %}

{% block heading %}Check your phone{% endblock %}

{% block content %}
<p>Tap <strong>Allow</strong> in Bellwren if it shows these same two words.</p>
<ul class="match-words" aria-label="Match words">
  {% for word in sign_in.pairing_session.match_words %}
  <li translate="no">{{ word }}</li>
  {% endfor %}
</ul>
<p class="status" role="status">Waiting for your answer</p>
<a class="button secondary" href="bellwren://pair">Open Bellwren on this phone</a>
{% endblock %}

{% block footer %}Different words on your phone? Tap <strong>Deny</strong>.{% endblock %}
