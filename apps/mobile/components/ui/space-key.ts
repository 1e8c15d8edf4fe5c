type KeyEvent = { key: string; preventDefault: () => void };

/** Props that make Space work a switch or radio in a browser, where a `Pressable` with those roles takes only Enter. */
export function onSpaceKey(onPress: () => void): object {
  return {
    onKeyDown(event: KeyEvent) {
      if (event.key === " ") {
        event.preventDefault();
        onPress();
      }
    },
  };
}
