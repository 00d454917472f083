{% extends "document.html" %}
{% import "components.html" as ui with context %}
{% import "fields.html" as fields with context %}
{% block body %}
<div class="shell">
  <aside class="sidebar">
    {{ ui.brand() }}
    <nav aria-label="Sections">
      {% for name, label in [('overview', 'Overview'), ('quizzes', 'Quizzes'), ('events', 'Events'), ('catalog', 'Catalog'), ('announcements', 'Announcements'), ('moderation', 'Moderation'), ('tickets', 'Support'), ('traffic', 'Traffic')] %}
      <a href="{{ root }}/{{ name if name != 'overview' else '' }}" {% if name == section %}aria-current="page"{% endif %}>{{ ui.icon(name) }}{{ label }}</a>
      {% endfor %}
    </nav>
    {% call fields.post('/sign-out', class='account') %}
    <strong>{{ username }}</strong>
    <span class="hint">{{ now | time }} in Seoul</span>
    <button class="secondary">Sign out</button>
    {% endcall %}
  </aside>
  <main class="stack">
    <header class="split">
      <div><h1>{{ self.title() }}</h1><p class="muted">{% block subtitle %}{% endblock %}</p></div>
      {% block actions %}{% endblock %}
    </header>
    {% if errors %}
    <p class="banner negative" role="alert">Nothing was saved. Check {{ 'the marked field' if errors | length == 1 else 'the marked fields' }}.</p>
    {% elif notice %}
    <p class="banner positive" role="status">{{ notice }}</p>
    {% endif %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
