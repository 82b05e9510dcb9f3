import type { Booking, Resource } from '@resident/contract/schemas';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useSlots } from '@/api/resources';
import { Loaded } from '@/components/ui/loaded';
import { Pills } from '@/components/ui/pills';
import { useChosenDay } from '@/hooks/use-chosen-day';
import { useLastResource } from '@/hooks/use-last-resource';
import { useParams } from '@/navigation/section';
import { useGo } from '@/navigation/use-go';
import { NoResources } from './no-resources';
import { ResourceRules } from './resource-rules';
import { SlotPicker } from './slot-picker';

/** More than this would push the slots below the fold if they wrapped. */
const MOST_PILLS_WRAPPED = 5;

function Slots(props: Omit<ComponentProps<typeof SlotPicker>, 'grid' | 'receivedAt'>) {
  const query = useSlots(props.resource.id);
  return (
    <Loaded query={query}>
      {(grid) => <SlotPicker {...props} grid={grid} receivedAt={query.dataUpdatedAt} />}
    </Loaded>
  );
}

export function BookView({ resources, own }: { resources: Resource[]; own?: Booking[] }) {
  const { t } = useTranslation('bookings');
  const go = useGo();
  const params = useParams<'Bookings'>();
  const lastBooked = useLastResource().read();
  // Kept across resources: someone who finds Saturday full looks at the other washer's Saturday.
  const [date, setDate] = useChosenDay();

  const active = resources.filter((resource) => resource.active);
  const withId = (id?: string) => active.find((resource) => resource.id === id);
  const resource = withId(params.resource) ?? withId(lastBooked) ?? active[0];
  if (!resource) return <NoResources />;
  const show = (id: string) => go.to('Bookings', { resource: id });

  return (
    <>
      <Pills
        label={t('whatToBook')}
        scroll={active.length > MOST_PILLS_WRAPPED}
        options={active.map(({ id, name }) => ({ value: id, label: name }))}
        value={resource.id}
        onChange={show}
      />
      <Slots
        key={resource.id}
        resource={resource}
        own={own}
        date={date}
        onDate={setDate}
        asked={params.resource === resource.id ? params.at : undefined}
        onAnswered={() => show(resource.id)}
      />
      <ResourceRules resource={resource} />
    </>
  );
}
