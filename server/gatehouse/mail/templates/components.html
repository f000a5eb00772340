{% macro render_button(url, label) %}
<p style="margin:0 0 20px"><a href="{{ url }}" style="display:block;padding:14px 16px;border-radius:12px;background:{{ theme.PRIMARY }};color:{{ theme.SURFACE }};font-size:16px;font-weight:700;text-align:center;text-decoration:none">{{ label }}</a></p>
{% endmacro %}

{% macro render_address(location) %}
<p style="margin:0;font-size:13px;white-space:pre-line;color:{{ theme.TEXT_SECONDARY }}">{{ location.name }}<br>{{ location.address }}{% for contact in [location.phone, location.email] | select %}<br>{{ contact }}{% endfor %}</p>
{% endmacro %}
