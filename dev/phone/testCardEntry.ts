import { Alert } from 'react-native';
import type { CardEntry } from '../../src/device/providers';
import { TEST_CARDS } from '../providers/testCards';

const ask = <Answer>(
  title: string,
  answers: [text: string, answer: Answer][],
): Promise<Answer> =>
  new Promise(resolve =>
    Alert.alert(
      title,
      undefined,
      answers.map(([text, answer]) => ({
        text,
        onPress: () => resolve(answer),
      })),
    ),
  );

/** Android's dialog holds three buttons, so the failures are a second question. */
export const testCardEntry: CardEntry = {
  collect: async () => {
    const { succeed, ...failures } = TEST_CARDS;
    const choice = await ask('Test card', [
      ['Cancel', null],
      ['Fails…', 'fail'],
      [succeed, 'succeed'],
    ]);
    return choice === 'fail'
      ? ask(
          'The test card…',
          Object.entries(failures).map(([token, text]) => [text, token]),
        )
      : choice;
  },
};
