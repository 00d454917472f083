{% extends "document.html" %}
{% import "components.html" as ui with context %}
{% block title %}{{ title }}{% endblock %}
{% block body %}
<main class="centered stack">
  {{ ui.brand() }}
  <div class="card stack">
    <h1>{{ title }}</h1>
    <p class="muted" role="alert">{{ message }}</p>
    <a class="button" href="{{ root }}/">Go to the overview</a>
  </div>
</main>
{% endblock %}
