import { zodResolver } from '@hookform/resolvers/zod';
import type { LatLng } from '@swardline/core';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { IoLocateOutline } from 'react-icons/io5';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/Field';
import { Form } from '../../components/Form';
import { ErrorNotice } from '../../components/Notice';
import { UserFacingError } from '../../getErrorMessage';
import { useMap } from '../../map/MapProvider';
import { fitPositions } from '../../map/viewport';
import { positionFormSchema } from './positionFormSchema';

const GEOLOCATION_TIMEOUT_MS = 15_000;

function getBrowserPosition(): Promise<LatLng> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () =>
        reject(
          new UserFacingError(
            'Your browser did not share its position. Type the coordinates instead.',
          ),
        ),
      { timeout: GEOLOCATION_TIMEOUT_MS },
    ),
  );
}

export function GoToDialog({ onMove, onClose }: { onMove: () => void; onClose: () => void }) {
  const map = useMap();
  const form = useForm({ resolver: zodResolver(positionFormSchema) });
  const geolocation = useMutation({ mutationFn: getBrowserPosition });

  function goToPosition(position: LatLng) {
    fitPositions(map, [position]);
    onMove();
    onClose();
  }

  return (
    <Dialog title="Go to a position" onClose={onClose}>
      <Form
        form={form}
        submitLabel="Go"
        onSubmit={({ position }) => goToPosition(position)}
        onCancel={onClose}
      >
        <TextField
          label="Latitude and longitude"
          placeholder="34.0522, -118.2437"
          error={form.formState.errors.position?.message}
          {...form.register('position')}
        />
        <Button
          variant="secondary"
          label="Use my position"
          icon={IoLocateOutline}
          isBusy={geolocation.isPending}
          onClick={() => geolocation.mutate(undefined, { onSuccess: goToPosition })}
        />
        <ErrorNotice error={geolocation.error} />
      </Form>
    </Dialog>
  );
}
