{# pose is one of "waving", "waiting", "happy", "puzzled" and "asleep". #}
{% macro render_character(pose) %}
<ellipse cy="1" rx="40" ry="6" fill="#5A3214" opacity=".22"/>
<path d="M-13-10V0M-19 1l6-2 6 2M13-10V0M7 1l6-2 6 2" fill="none" stroke="#D98A2B" stroke-width="3.4" stroke-linecap="round"/>
<g class="character {{ pose }}">
  <g transform="scale(-1 1) translate(28 -34)">
    <g class="tail">
      <path d="M0 8C14 0 34-26 38-48C39-55 31-58 26-53C22-58 14-55 13-49C10-32 2-18-8-8Z" fill="#7C4729"/>
      <path d="M14-38l18 6M11-28l16 6M6-19l14 6" stroke="#A56B42" stroke-width="2.4" stroke-linecap="round"/>
    </g>
  </g>

  <path d="M0-92C27-92 42-70 45-46C48-20 30-7 0-7C-30-7-48-20-45-46C-42-70-27-92 0-92Z" fill="#B9774A"/>
  <path d="M0-92C27-92 42-70 45-46C48-20 30-7 0-7C24-12 38-24 36-48C34-68 22-88 0-92Z" fill="#A8683E"/>
  <path d="M0-47C20-47 32-38 32-26C32-14 18-7 0-7C-18-7-32-14-32-26C-32-38-20-47 0-47Z" fill="#F8E7C9"/>
  <path d="M-14-19q3 3 6 0M8-19q3 3 6 0M-3-14q3 3 6 0" fill="none" stroke="#E2C596" stroke-width="1.8" stroke-linecap="round"/>
  <path d="M-2-90C-8-98-6-104-1-105C0-99 2-97 3-95C5-101 10-103 13-101C10-97 8-94 7-89Z" fill="#B9774A"/>

  <path d="M-26-66q8-6 16-3M26-66q-8-6-16-3" fill="none" stroke="#F8E7C9" stroke-width="3.4" stroke-linecap="round"/>
  <g fill="#EE8F74" opacity=".8">
    <ellipse cx="-27" cy="-46" rx="6.5" ry="4.2"/>
    <ellipse cx="27" cy="-46" rx="6.5" ry="4.2"/>
  </g>
  {% if pose == "happy" %}
  <path d="M-22-54q6-8 12 0M10-54q6-8 12 0" fill="none" stroke="#2A211C" stroke-width="2.8" stroke-linecap="round"/>
  <path d="M-6-48Q0-31 6-48Z" fill="#B8442F" stroke="#E39A2F" stroke-width="2" stroke-linejoin="round"/>
  {% elif pose == "asleep" %}
  <path d="M-22-56q6 6 12 0M10-56q6 6 12 0" fill="none" stroke="#2A211C" stroke-width="2.6" stroke-linecap="round"/>
  <path d="M31-78C26-108-8-122-34-108C-48-100-56-86-57-72C-50-82-42-88-33-88L-33-76Z" fill="#7C8CD6"/>
  <path d="M-36-74Q0-92 34-75" fill="none" stroke="#F4EFE6" stroke-width="9" stroke-linecap="round"/>
  <circle cx="-57" cy="-68" r="7" fill="#F4EFE6"/>
  {% else %}
  <g class="eyes">
    <ellipse cx="-16" cy="-56" rx="5" ry="6" fill="#2A211C"/>
    <ellipse cx="16" cy="-56" rx="5" ry="6" fill="#2A211C"/>
    <circle cx="-14.4" cy="-58.4" r="1.9" fill="#FFF"/>
    <circle cx="17.6" cy="-58.4" r="1.9" fill="#FFF"/>
  </g>
  {% endif %}
  <path d="M-7-51Q0-57 7-51Q3-43 0-42Q-3-43-7-51Z" fill="#F5B13D"/>

  <path d="M0-31l-12-6q-3 6 0 12ZM0-31l12-6q3 6 0 12Z" fill="#1F6A5E" stroke="#1F6A5E" stroke-width="2" stroke-linejoin="round"/>
  <circle cy="-31" r="3.4" fill="#2E8878"/>

  {% for side, scale_x in [("left", -1), ("right", 1)] %}
  <g transform="scale({{ scale_x }} 1) translate(38 -46) rotate(-6)">
    <g class="{{ side }}-wing">
      <path d="M-6-4C6-10 15 2 13 16C12 25 7 32 2 35C-6 28-12 8-6-4Z" fill="#8E5432"/>
      <path d="M1 9h0M7 11h0M3 18h0" stroke="#F6E3C4" stroke-width="2.8" stroke-linecap="round"/>
    </g>
  </g>
  {% endfor %}
</g>
{% endmacro %}
