import type { Booking, NewBooking, Revocation } from '@resident/contract/schemas';
import { dateOf } from '@resident/contract/time';
import { useMutation } from '@tanstack/react-query';
import { hasCode } from '@/lib/failure';
import { deviceFiles } from '@/lib/files/device-files';
import { useProperty } from '@/lib/property';
import { client } from './client';
import { usePages } from './use-read';
import { useWrite } from './use-write';

export const useMyBookings = (status: Booking['status'] = 'active') =>
  usePages<Booking>(`${useProperty().path}/bookings`, { params: { status } });

export const useBook = () =>
  useWrite(async (input: NewBooking, send) => {
    try {
      await send('POST', '/bookings', input);
    } catch (error) {
      // The slot went to this very booking, sent before from this device or another.
      if (!hasCode(error, 'slot_taken') || !error.details.params?.own_booking_id) throw error;
    }
  });

export const useCancelBooking = () => useWrite((id: string, send) => send('DELETE', `/bookings/${id}`));

export const useRevokeBooking = (id: string) =>
  useWrite((input: Revocation, send) => send<Booking>('POST', `/bookings/${id}/revoke`, input));

export const useAddToCalendar = () =>
  useMutation({
    async mutationFn({ id, starts_at }: Booking) {
      const { data: bytes } = await client.get<ArrayBuffer>(`/bookings/${id}/calendar.ics`, {
        responseType: 'arraybuffer',
      });
      const name = `booking-${dateOf(starts_at)}.ics`;
      await deviceFiles.share(deviceFiles.hold({ name, type: 'text/calendar', bytes }));
    },
  });
