/* react-native-web draws a small switch with a fixed teal thumb. These rules give it the iOS metrics. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > div:first-child {
  height: 100%;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin-left: 2px !important;
  background-color: white !important;
  box-shadow: 0 1px 3px rgb(0 0 0 / 25%) !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -29px !important;
}

/* A native multiline TextInput grows with its text and has no focus ring. */
textarea {
  field-sizing: content;
  outline: none;
}

/* react-native-web focuses the first button of a Modal, which shows no focus ring on a phone. */
[aria-modal] button {
  outline: none;
}

/* A Modal covers the device frame, not the control panel beside it. */
@media (min-width: 760px) {
  div:has(+ [aria-label='Control panel']) {
    anchor-name: --device-frame;
  }

  body:has([aria-label='Control panel']) > div:not(#root):has([aria-modal]) {
    position: fixed;
    position-anchor: --device-frame;
    inset: anchor(top) anchor(right) anchor(bottom) anchor(left);
    contain: paint;
    border-radius: 24px;
  }
}
