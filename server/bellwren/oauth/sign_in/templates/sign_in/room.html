{% from "sign_in/character.html" import render_character %}

{% macro render_room(pose) %}
<svg class="room" viewBox="0 0 440 176" preserveAspectRatio="xMidYMax slice" aria-hidden="true">
  <defs>
    <pattern id="wallpaper" width="36" height="8" patternUnits="userSpaceOnUse">
      <rect width="36" height="8" fill="#F3DFC1"/>
      <rect x="13" width="18" height="8" fill="#EDD5B2"/>
    </pattern>
    <pattern id="panels" width="24" height="8" patternUnits="userSpaceOnUse">
      <rect width="24" height="8" fill="#7FA99B"/>
      <rect x="3" width="2" height="8" fill="#6E998B"/>
    </pattern>
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#9FD0E0"/>
      <stop offset="1" stop-color="#FCE7BE"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="#FFD58A" stop-opacity=".62"/>
      <stop offset=".45" stop-color="#FFC470" stop-opacity=".2"/>
      <stop offset="1" stop-color="#FFC470" stop-opacity="0"/>
    </radialGradient>
    <path id="window" d="M210 284V206a50 50 0 0 1 100 0v78Z"/>
    <clipPath id="window-clip"><use href="#window"/></clipPath>
    <path id="lampshade" d="M69 40h22l9 27H60Z" stroke-width="4" stroke-linejoin="round"/>
  </defs>

  <rect width="440" height="112" fill="url(#wallpaper)"/>
  <rect y="112" width="440" height="30" fill="url(#panels)"/>
  <path d="M0 112h440M0 140h440" stroke="#FBF3E3" stroke-width="5"/>
  <rect y="142" width="440" height="34" fill="#D9A873"/>
  <path d="M40 142 0 176M100 142l-27 34M160 142l-13 34M280 142l13 34M340 142l27 34M400 142l40 34" stroke="#C8945E" stroke-width="1.5"/>
  <ellipse cx="220" cy="159" rx="84" ry="13" fill="#D9765B"/>
  <ellipse cx="220" cy="159" rx="70" ry="9" fill="#E8977A" stroke="#FBE9D0" stroke-width="1.5" stroke-dasharray="5" stroke-linecap="round"/>

  <g transform="translate(188 -78) scale(.62)">
    <g clip-path="url(#window-clip)">
      <rect x="205" y="150" width="110" height="140" fill="url(#sky)"/>
      <g class="day">
        <circle cx="282" cy="244" r="24" fill="#FFE9A8" opacity=".6"/>
        <circle cx="282" cy="244" r="15" fill="#FFD25E"/>
        <path d="M226 200a7 7 0 0 1 7-8a10 10 0 0 1 19 0a6 6 0 0 1 2 11h-24q-4 0-4-3Z" fill="#FFF"/>
      </g>
      <rect class="night" x="205" y="150" width="110" height="140" fill="#4A5688"/>
      <path d="M205 262q30-22 60-4t50-6v40H205Z" fill="#A9C99A"/>
      <path d="M205 278q40-18 110-6v20H205Z" fill="#7FAE85"/>
    </g>
    <use href="#window" fill="none" stroke="#FBF3E3" stroke-width="7"/>
    <path d="M260 156v128M210 218h100" stroke="#FBF3E3" stroke-width="3.5"/>
    <path d="M190 152h36c-1 40-10 70-24 90c6 14 8 28 8 44h-22c4-44 4-90 2-134ZM330 152h-36c1 40 10 70 24 90c-6 14-8 28-8 44h22c-4-44-4-90-2-134Z" fill="#E9A95A"/>
    <path d="M203 154c0 34-2 62-6 86M214 154c-1 34-7 62-14 86M317 154c0 34 2 62 6 86M306 154c1 34 7 62 14 86" fill="none" stroke="#D9933F" stroke-width="2"/>
    <path d="M184 151h152M190 242h13M317 242h13" stroke="#7A4A30" stroke-width="4" stroke-linecap="round"/>
    <rect x="198" y="283" width="124" height="8" rx="3" fill="#FBF3E3"/>
  </g>

  <ellipse cx="94" cy="154" rx="46" ry="4" fill="#5A3214" opacity=".18"/>
  <path d="M64 130v21M124 130v21" stroke="#3D726B" stroke-width="6" stroke-linecap="round"/>
  <rect x="58" y="98" width="72" height="38" rx="4" fill="#2F5D57"/>
  <rect x="54" y="95" width="80" height="7" rx="3.5" fill="#3D726B"/>
  <rect x="66" y="108" width="56" height="21" rx="3" fill="#234843"/>
  <circle cx="94" cy="118.5" r="3" fill="#E3B45A"/>
  <path d="M80 66v10" stroke="#7A4A30" stroke-width="3"/>
  <path d="M72 95c-7-10-2-19 8-21c10 2 15 11 8 21Z" fill="#D9765B"/>
  <use href="#lampshade" fill="#FFF6E0" stroke="#FFF6E0"/>
  <rect x="99" y="89" width="29" height="6" rx="1.5" fill="#5590BA"/>
  <rect x="102" y="83" width="24" height="6" rx="1.5" fill="#F0AE3C"/>

  <g class="night">
    <rect class="tint" width="440" height="176" fill="#434F8E"/>
    <circle cx="80" cy="62" r="84" fill="url(#glow)"/>
    <use href="#lampshade" fill="#FFE2A0" stroke="#FFE2A0"/>
    <ellipse cx="220" cy="159" rx="84" ry="13" fill="#D9765B" opacity=".3"/>
    <path d="M364 33a8 8 0 1 0 5 13a7 7 0 0 1-5-13Z" fill="#FFF3C9"/>
    <path d="M338 34h0M331 48h0M343 45h0M334 66h0M364 65h0" stroke="#FFF3C9" stroke-width="1.8" stroke-linecap="round"/>
  </g>

  <g transform="translate(220 159) scale(1.08)">{{ render_character(pose) }}</g>
</svg>
{% endmacro %}
