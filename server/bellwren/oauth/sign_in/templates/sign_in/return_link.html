<a class="button primary" href="{{ continue_url }}">Back to {{ sign_in.client.name }}</a>
