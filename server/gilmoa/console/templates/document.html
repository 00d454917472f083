<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} · Gilmoa Console</title>
  <link rel="icon" href="{{ root }}/static/icon.svg">
  <link rel="stylesheet" href="{{ root }}/static/base.css">
  <link rel="stylesheet" href="{{ root }}/static/layout.css">
  <link rel="stylesheet" href="{{ root }}/static/components.css">
  <link rel="stylesheet" href="{{ root }}/static/forms.css">
</head>
<body>
{% block body %}{% endblock %}
</body>
</html>
