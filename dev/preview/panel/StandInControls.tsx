import xor from 'lodash-es/xor';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PermissionName } from '../../../src/shared/services';
import { STORE_OUTCOMES, TEST_REDEEM_CODE } from '../../billing.fake';
import { getSamplePhotoUrl, SAMPLE_PHOTO_NAMES } from '../../samples/samplePhotoUrls';
import { previewSettings } from '../previewSettings';
import { openFileChooser } from '../standins/browserPickers';
import { Select } from './Select';

const PERMISSION_NAMES: PermissionName[] = ['camera', 'location'];

const CAMERA_LABELS = new Map([
  ['samples', 'sample pages in turn'],
  ['webcam', 'webcam'],
  ...SAMPLE_PHOTO_NAMES.map(name => [getSamplePhotoUrl(name), name] as const),
]);

async function chooseCameraPhoto(): Promise<void> {
  const [file] = await openFileChooser({ accept: 'image/*' });
  if (file) previewSettings.setState({ cameraSource: URL.createObjectURL(file) });
}

export function StandInControls(): ReactNode {
  const settings = useStore(previewSettings);
  const { setState } = previewSettings;
  return (
    <>
      <Select
        label="Screen"
        values={['320x568', '390x844', '430x932']}
        value={settings.screenSize}
        onChange={screenSize => setState({ screenSize })}
      />
      <Select
        label={`Store (code ${TEST_REDEEM_CODE})`}
        values={STORE_OUTCOMES}
        value={settings.storeOutcome}
        onChange={storeOutcome => setState({ storeOutcome })}
      />
      <Select
        label="Store account"
        values={['no purchase', 'owns Lifetime']}
        value={settings.purchasedAt === null ? 'no purchase' : 'owns Lifetime'}
        onChange={value =>
          setState({ purchasedAt: value === 'no purchase' ? null : new Date().toISOString() })
        }
      />
      <Select
        label="Fingerprint"
        values={['matches', 'dismissed', 'newly enrolled', 'no sensor']}
        value={settings.fingerprint}
        onChange={fingerprint => setState({ fingerprint })}
      />
      <Select
        label="Disk space"
        values={['free', 'full']}
        value={settings.diskSpace}
        onChange={diskSpace => setState({ diskSpace })}
      />
      <Select
        label="Permission: notifications"
        values={['granted', 'denied', 'channelBlocked', 'inexact']}
        value={settings.notificationPermission}
        onChange={notificationPermission => setState({ notificationPermission })}
      />
      <Select
        label="GPS"
        values={['running', 'cycling', 'standing', 'no signal', 'switched off']}
        value={settings.gps}
        onChange={gps => setState({ gps })}
      />
      <Select
        label="Compass"
        values={['turning', 'east', 'south-east', 'uncalibrated', 'no sensor']}
        value={settings.compass}
        onChange={compass => setState({ compass })}
      />
      {PERMISSION_NAMES.map(name => (
        <Select
          key={name}
          label={`Permission: ${name}`}
          values={['granted', 'blocked']}
          value={settings.blockedPermissions.includes(name) ? 'blocked' : 'granted'}
          onChange={() =>
            setState({ blockedPermissions: xor(settings.blockedPermissions, [name]) })
          }
        />
      ))}
      <Select
        label="Camera shows"
        values={[...new Set([...CAMERA_LABELS.keys(), settings.cameraSource])]}
        value={settings.cameraSource}
        getLabel={source => CAMERA_LABELS.get(source) ?? 'chosen photo'}
        onChange={cameraSource => setState({ cameraSource })}
      />
      <button onClick={chooseCameraPhoto}>Choose a camera photo</button>
    </>
  );
}
