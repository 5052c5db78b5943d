import { Alert } from 'react-native';
import { TEST_CARDS } from '../providers/testCards';
import { localCardEntry } from '../standIns/cardEntry';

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
export const testCardEntry = localCardEntry(async () => {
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
});
