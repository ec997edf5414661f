import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { ask } from '@/store/question.store';

/** Asks before typed text is thrown away. Call the result once it is saved, to leave without the question. */
export function useLeaveGuard(hasUnsavedText: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedText, ({ data }) => {
    if (isSaved.current) return navigation.dispatch(data.action);
    void ask({
      title: 'Discard your changes?',
      message: 'What you typed here has not been saved.',
      yes: 'Discard',
      no: 'Keep editing',
      isDestructive: true,
    }).then((agreed) => agreed && navigation.dispatch(data.action));
  });

  return () => {
    isSaved.current = true;
  };
}
