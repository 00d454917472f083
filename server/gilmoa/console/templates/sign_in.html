{% extends "document.html" %}
{% import "components.html" as ui with context %}
{% import "fields.html" as fields with context %}
{% block title %}Sign in{% endblock %}
{% block body %}
<main class="centered stack">
  {{ ui.brand() }}
  {% call fields.post('/sign-in', class='card stack') %}
  <div><h1>Sign in</h1><p class="muted">For Gilmoa's operators.</p></div>
  {{ fields.input('username', 'Username', autocomplete='username', autocapitalize='none') }}
  {{ fields.input('password', 'Password', type='password', autocomplete='current-password') }}
  <button>Sign in</button>
  <p class="hint">Forgot your password? Whoever runs the server can set a new one.</p>
  {% endcall %}
</main>
{% endblock %}
