const MAX_PHONE_WIDTH = 600;

// A wide window shows the control panel, and this same page in a phone-size iframe.
if (window.innerWidth > MAX_PHONE_WIDTH) {
  import('./panel/main');
} else {
  import('./appMain');
}
