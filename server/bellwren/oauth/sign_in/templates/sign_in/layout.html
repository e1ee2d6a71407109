{% from "sign_in/room.html" import render_room -%}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex">
    <title>{{ self.heading() }} · Bellwren</title>
    <link rel="icon" href="{{ url_for('sign_in.static', filename='icon.svg') }}">
    <link rel="preload" href="{{ url_for('sign_in.get_font') }}" as="font" crossorigin>
    <link rel="stylesheet" href="{{ url_for('sign_in.static', filename='theme.css') }}">
    <link rel="stylesheet" href="{{ url_for('sign_in.static', filename='page.css') }}">
    <link rel="stylesheet" href="{{ url_for('sign_in.static', filename='room.css') }}">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="wordmark">Bellwren</header>
    <main class="card">
      {{ render_room(pose) }}
      <div class="content">
        <h1>{% block heading %}{% endblock %}</h1>
        {% block content %}{% endblock %}
      </div>
    </main>
    <footer>{% block footer %}{% endblock %}</footer>
  </body>
</html>
