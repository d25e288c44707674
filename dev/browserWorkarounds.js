import {
  AccessibilityInfo,
  BackHandler,
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
} from 'react-native';
import { enableScreens } from 'react-native-screens';

/** Makes the Escape key act as Android's back button. */
function emulateBackButton() {
  const handlers = new Set();
  BackHandler.addEventListener = (_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  };
  document.addEventListener(
    'keydown',
    event => event.key === 'Escape' && [...handlers].reverse().some(handler => handler()),
    { capture: true },
  );
}

/** Scales text as a phone's text size setting does. */
function emulateFontScale(fontScale) {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener('change', event => Object.assign(event.window, { fontScale }));

  for (const Component of [Text, TextInput]) {
    const { render } = Component;
    Component.render = (props, ref) => {
      const scale = props.allowFontScaling === false ? 1 : fontScale;
      const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
      const scaledStyle = [
        fontSize && { fontSize: fontSize * scale },
        lineHeight && { lineHeight: lineHeight * scale },
      ];
      return render({ ...props, style: [props.style, scaledStyle] }, ref);
    };
  }
}

/** A browser scrolls a sliding sheet to show its focused input, which leaves the sheet displaced. */
function preventSheetScroll() {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
        target.scrollTop = 0;
      }
    },
    { capture: true },
  );
}

export function installBrowserWorkarounds({ fontScale }) {
  // Hides inactive tabs, which would otherwise stay focusable behind the active one.
  enableScreens();
  // BottomSheetTextInput calls this on blur; react-native-web has only its former name.
  TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();
  // react-native-web lacks this; overlays call it to move screen reader focus.
  AccessibilityInfo.sendAccessibilityEvent = () => {};
  emulateBackButton();
  preventSheetScroll();
  if (fontScale !== 1) {
    emulateFontScale(fontScale);
  }
}
