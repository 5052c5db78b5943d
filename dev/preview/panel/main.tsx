import { type FC, useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { LOGINS } from '../../logins';
import type { Letter } from '../../providers/outbox';
import { handOffs } from '../handOffs';
import {
  readSwitch,
  SWITCHES,
  type SwitchName,
  writeSwitch,
} from '../switches';

const Panel: FC = () => {
  const [letters, setLetters] = useState<Letter[]>([]);
  const [handed, setHanded] = useState<string[]>([]);

  useEffect(() => {
    handOffs.onmessage = ({ data }) =>
      setHanded(earlier => [data, ...earlier].slice(0, 4));
    const timer = setInterval(
      () =>
        fetch('/outbox')
          .then(response => response.json())
          .then(setLetters, () => {}),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <h2>Test logins</h2>
      {Object.values(LOGINS).map(({ id, phone, email }) => (
        <p key={id}>
          <span>
            {email}
            <br />
            {phone}
          </span>
          <a href={`/?as=${id}`} target="_top">
            Sign in
          </a>
        </p>
      ))}
      <h2>Sent codes</h2>
      {letters.length === 0 ? (
        <p>None yet. Any UAE mobile or e-mail can register.</p>
      ) : null}
      {letters.slice(0, 4).map(({ to, text, sentAt }) => (
        <p key={sentAt}>
          {to} <b>{/\d{6}/.exec(text)}</b>
        </p>
      ))}
      <h2>Failures</h2>
      {(Object.keys(SWITCHES) as SwitchName[]).map(name => (
        <label key={name}>
          {SWITCHES[name].label}
          <select
            defaultValue={readSwitch(name)}
            onChange={event => writeSwitch(name, event.target.value)}
          >
            {Object.entries(SWITCHES[name].options).map(([value, text]) => (
              <option key={value} value={value}>
                {text}
              </option>
            ))}
          </select>
        </label>
      ))}
      <h2>Handed to the phone</h2>
      {handed.length === 0 ? (
        <p>Calls, WhatsApp links, shares and alerts show here.</p>
      ) : null}
      {handed.map((text, index) => (
        <p key={index}>{text}</p>
      ))}
    </>
  );
};

createRoot(document.getElementById('panel') as HTMLElement).render(<Panel />);
