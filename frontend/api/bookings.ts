import type { Booking, NewBooking, Revocation } from '@resident/contract/schemas';
import { hasCode } from '@/lib/failure';
import { useProperty } from '@/lib/property';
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
