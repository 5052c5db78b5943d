import { render, screen } from '@testing-library/react-native';
import { VideoPlayer } from '../VideoPlayer';

const uri = 'https://media.invalid/tour.mp4';

test('plays with controls, and pauses without loading the video again', () => {
  render(<VideoPlayer uri={uri} label="Tour" paused={false} />);
  const playing = screen.getByLabelText('Tour').props;
  screen.rerender(<VideoPlayer uri={uri} label="Tour" paused />);
  const paused = screen.getByLabelText('Tour').props;

  expect(playing).toMatchObject({
    source: { uri },
    controls: true,
    paused: false,
  });
  expect(paused.paused).toBe(true);
  expect(paused.source).toBe(playing.source);
});
