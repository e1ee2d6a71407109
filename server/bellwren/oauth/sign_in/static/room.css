.room {
  display: block;
  width: 100%;
  border-radius: 24px;
}

.night {
  display: none;
}

.tint {
  mix-blend-mode: multiply;
}

@media (prefers-color-scheme: dark) {
  .day {
    display: none;
  }

  .night {
    display: inline;
  }
}

.character {
  animation: breathe 1.8s ease-in-out infinite alternate;
}

.eyes {
  transform-origin: 0 -56px;
  animation: blink 4.4s infinite;
}

.puzzled {
  rotate: 7deg;
}

.waiting .tail {
  animation: swing 900ms ease-in-out infinite alternate;
}

.waving .right-wing,
.happy .left-wing,
.happy .right-wing {
  rotate: -112deg;
  animation: swing 280ms ease-in-out 8 alternate;
}

@keyframes breathe {
  to {
    transform: scale(1.01, 1.025);
  }
}

@keyframes blink {
  94%,
  100% {
    transform: none;
  }

  97% {
    transform: scaleY(0.1);
  }
}

@keyframes swing {
  to {
    transform: rotate(16deg);
  }
}
