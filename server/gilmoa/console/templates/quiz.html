{% extends "layout.html" %}
{% set section = 'quizzes' %}
{% block title %}{{ 'Edit quiz' if quiz else 'Schedule a quiz' }}{% endblock %}
{% block subtitle %}Players have 10 seconds for each question. Mark the right option of each.{% endblock %}
{% block content %}
{% call fields.post('/quizzes/' ~ (quiz.id if quiz else 'new'), has_file=true) %}
{# Enter presses the first button of a form. #}
<button hidden></button>
<div class="card columns">
  {{ fields.input('date', 'Date', type='date', hint='Starts at 12:30 Seoul time.' ~ (' Moving it removes the players who joined.' if quiz else '')) }}
  {{ fields.input('theme', 'Theme') }}
  {{ fields.number('prize_pool', 'Prize pool (P)', 'A rollover is added on top.') }}
</div>
<div class="card stack">
  {{ fields.csv_file('Questions from a spreadsheet (CSV)', 'Ten rows under the columns question, option_a to option_d and answer (A to D). It replaces the questions below.') }}
  <div class="actions"><button class="secondary" name="action" value="import">Import questions</button><a href="{{ root }}/quizzes/template.csv">Download the template</a></div>
</div>
{% for index in range(question_count) %}
{% set prefix = 'questions.' ~ index %}
{% set question_label = 'Question ' ~ loop.index %}
<div class="card stack compact" role="group" aria-label="{{ question_label }}">
  {{ fields.input(prefix ~ '.text', question_label) }}
  <div class="columns">
    {% for letter in option_letters %}
    {% set name = prefix ~ '.options.' ~ loop.index0 %}
    <div class="field">
      <div class="option">
        <label class="choice"><input type="radio" name="{{ prefix }}.answer" value="{{ loop.index0 }}" aria-label="{{ letter }} is right" {% if values.get(prefix ~ '.answer') == loop.index0 | string %}checked{% endif %}>{{ letter }}</label>
        <input type="text" aria-label="Option {{ letter }}" {{ fields.attributes(name) }} value="{{ values.get(name, '') }}">
      </div>
      {{ fields.note(name) }}
    </div>
    {% endfor %}
  </div>
  {% if prefix ~ '.answer' in errors %}<p class="error">Mark the right option.</p>{% endif %}
</div>
{% endfor %}
<div class="actions sticky"><button>Save quiz</button><a href="{{ root }}/quizzes">Cancel</a></div>
{% endcall %}
{% if quiz %}
<details class="card">
  <summary>Delete this quiz</summary>
  {% call fields.post('/quizzes/' ~ quiz.id ~ '/delete', class='split') %}
  <p class="muted">Its questions and the entries of players who joined are lost.</p>
  <button class="destructive">Delete quiz</button>
  {% endcall %}
</details>
{% endif %}
{% endblock %}
