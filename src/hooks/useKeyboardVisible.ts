import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Only iOS tells of the keyboard before it moves.
const TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardVisible() {
  const [visible, setVisible] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${TENSE}Show`, () => setVisible(true)),
      Keyboard.addListener(`keyboard${TENSE}Hide`, () => setVisible(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return visible;
}
