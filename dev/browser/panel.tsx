import { useState, type ReactNode } from 'react';
import type { Device } from '../../app/src/device/ports';
import { useSignal } from '../../app/src/runtime';
import { EXAMPLE_WORKPLACES } from '../workplaces';
import './panel.css';
import { become, serverState, visit, wait } from './server-state';
import { place, PLACES } from './stand-in-location';
import { localNotifications } from './stand-in-notifications';

const hasRoomBeside = matchMedia('(min-width: 1200px)').matches;

/** Lets a laptop play the phone. */
export function Panel({ device }: { device: Device }): ReactNode {
  const { accounts, userId, mails, pushes } = useSignal(serverState);
  const currentPlace = useSignal(place);
  const notifications = [...useSignal(localNotifications), ...pushes];

  return (
    <details open={hasRoomBeside}>
      <summary>Dev</summary>
      <h2>Be</h2>
      {accounts.map(({ id, displayName, role, company }) => (
        <button key={id} aria-pressed={id === userId} onClick={() => become(device, id)}>
          {displayName} <small>{role ? `${role}, ${company}` : 'no company'}</small>
        </button>
      ))}
      <button aria-pressed={!userId} onClick={() => become(device, null)}>
        Someone new
      </button>

      <Workplaces device={device} />

      <h2>Stand</h2>
      {PLACES.map((each) => (
        <button key={each} aria-pressed={each === currentPlace} onClick={() => place.set(each)}>
          {each}
        </button>
      ))}
      <small>To scan, open the scanner: it offers the current code.</small>

      <h2>Wait</h2>
      <div role="group" aria-label="Wait">
        {[1, 4, 10].map((hours) => (
          <button key={hours} onClick={() => wait(hours)}>
            {hours} h
          </button>
        ))}
      </div>
      <small>Moves the server's clock on, to earn overtime.</small>

      <Messages
        heading="Mails"
        messages={mails.map(({ subject, to }) => ({ title: subject, body: to }))}
      />
      <Messages heading="Pushes" messages={notifications} />
    </details>
  );
}

function Workplaces({ device }: { device: Device }): ReactNode {
  const [status, setStatus] = useState('Each has a pay period to close.');
  return (
    <>
      <h2>Manage</h2>
      {Object.entries(EXAMPLE_WORKPLACES).map(([name, workplace]) => (
        <button
          key={name}
          onClick={() => {
            setStatus(`Opening the ${name}…`);
            visit(device, name, workplace).catch((error: Error) => setStatus(error.message));
          }}
        >
          {name}
        </button>
      ))}
      <small role="status">{status}</small>
    </>
  );
}

function Messages({
  heading,
  messages,
}: {
  heading: string;
  messages: { title: string; body: string }[];
}): ReactNode {
  return (
    <>
      <h2>{heading}</h2>
      {messages.length === 0 && <small>None yet.</small>}
      {messages.map(({ title, body }, index) => (
        <p key={index}>
          {title} <small>{body}</small>
        </p>
      ))}
    </>
  );
}
