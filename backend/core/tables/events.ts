import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface EventTables {
  events: {
    id: Generated<string>;
    property_id: string;
    creator_id: string;
    title: string;
    description: string;
    place: string;
    starts_at: Instant;
    ends_at: Instant;
    capacity: number | null;
    booking_id: string | null;
    cancelled: Generated<boolean>;
  };
  attendances: {
    event_id: string;
    user_id: string;
    joined_at: Instant;
  };
}
