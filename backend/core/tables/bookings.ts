import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface BookingTables {
  resources: {
    id: Generated<string>;
    property_id: string;
    /** Resources are listed in the order they were added. */
    position: Generated<number>;
    name: string;
    slot_minutes: number;
    open_from: string;
    open_to: string;
    max_future_bookings: number;
    cancel_cutoff_hours: number;
    house_rules: string | null;
    active: Generated<boolean>;
  };
  bookings: {
    id: Generated<string>;
    property_id: string;
    resource_id: string;
    /** Who made it. With `for_unit` that is the administrator, and the unit's members hold it. */
    user_id: string;
    unit_id: string;
    for_unit: Generated<boolean>;
    starts_at: Instant;
    ends_at: Instant;
    status: Generated<'active' | 'cancelled'>;
    /** Fixed at booking, so a later change of the cut-off does not reach it. */
    cancel_until: Instant;
    created_at: Instant;
    cancelled_at: Instant | null;
    cancelled_by: string | null;
    cancel_reason: string | null;
  };
  closures: {
    id: Generated<string>;
    property_id: string;
    resource_id: string;
    starts_at: Instant;
    ends_at: Instant;
    reason: string;
    created_by: string;
  };
}
