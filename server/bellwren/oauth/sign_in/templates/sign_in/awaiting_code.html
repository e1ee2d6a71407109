{% extends "sign_in/layout.html" %}
{% set pose = "puzzled" if error_message else "waving" %}

{% block heading %}Connect {{ sign_in.client.name }}{% endblock %}

{% block content %}
<p class="redirect-host">Request from <strong>{{ sign_in.redirect_host }}</strong></p>
<p>
  In Bellwren on your phone, open <strong>Connections</strong> and tap
  <strong>Show my four words</strong>.
</p>
<form method="post">
  <label for="code">Four words</label>
  <input
    id="code" name="code" type="text" value="{{ entered_text }}" required autofocus
    maxlength="{{ max_code_length }}" autocomplete="off" autocapitalize="none" autocorrect="off"
    spellcheck="false" enterkeyhint="go" aria-describedby="code-description"
    {% if error_message %}aria-invalid="true"{% endif %}>
  {% if error_message %}
  <p id="code-description" class="field-error" role="alert">
    {{ error_message }}
    {% if sign_in.failed_attempt_count %}
    {% set count = sign_in.remaining_attempt_count %}
    <strong>{{ count }} {{ "attempt" if count == 1 else "attempts" }} left.</strong>
    {% endif %}
  </p>
  {% else %}
  <p id="code-description" class="field-hint">Type or paste them in order.</p>
  {% endif %}
  <button class="button primary">Continue</button>
</form>
<a class="button secondary" href="bellwren://pair">Open Bellwren on this phone</a>
<a class="button" href="{{ continue_url }}">Cancel</a>
{% endblock %}

{% block footer %}
It can set alarms, and change or cancel its own. It can’t see your other alarms.
{% endblock %}
