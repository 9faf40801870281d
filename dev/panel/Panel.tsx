import { ROLE_NAMES } from '@runut/domain/account/role-names';
import { useConditions } from '../conditions';
import { DEMO_LOGINS } from '../demo/logins';
import { Amount, Choice, Group, Switch, Words } from './controls';

const PERMISSION = { unasked: 'Not asked yet', granted: 'Granted', denied: 'Denied' };
const SOURCE = { simulated: 'Simulated', browser: 'This computer’s' };

export function Panel() {
  const { serverUrl } = useConditions();
  return (
    <>
      <Group title="Test logins">
        {DEMO_LOGINS.map(({ email, password, role, regionCode }) => (
          <p key={email} className="leading-tight">
            <span className="block text-xs text-muted">
              {ROLE_NAMES[role].en}, {regionCode}
            </span>
            <span className="flex justify-between gap-2">
              <span className="select-all">{email}</span>
              <span className="select-all">{password}</span>
            </span>
          </p>
        ))}
        <p className="flex gap-4 text-plum underline">
          <a href={`${serverUrl}/admin`} target="_blank">
            Console
          </a>
          <a href={`${serverUrl}/verify`} target="_blank">
            Public page
          </a>
        </p>
      </Group>
      <Group title="Network">
        <Switch name="offline" label="Offline" />
      </Group>
      <Group title="GPS">
        <Choice
          name="gps"
          label="Receiver"
          options={{ ...SOURCE, silent: 'Never answers', stale: 'Old fix only' }}
        />
        <Amount name="lat" label="Latitude" />
        <Amount name="lng" label="Longitude" />
        <Amount name="accuracyM" label="Accuracy (m)" />
        <Choice name="locationPermission" label="Permission" options={PERMISSION} />
      </Group>
      <Group title="Camera">
        <Choice name="camera" label="Picture" options={SOURCE} />
        <Words name="qrText" label="QR code in view" example="A label’s address" />
        <Choice name="cameraPermission" label="Permission" options={PERMISSION} />
      </Group>
    </>
  );
}
