import { getMarketData } from '@flipwright/core/api/imports';
import { isAtWork, type UploadStatus } from '@flipwright/core/imports';
import type { Dataset } from '@flipwright/core/properties';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Database from 'lucide-react-native/icons/database';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { apiQuery } from '@/api/queries';
import { Badge, Button, EmptyState, ListRow, QueryView, SampleBadge, Screen, Section } from '@/ui';
import { ageOf, contentsOf } from './dataset-text';
import { DatasetSheet } from './DatasetSheet';
import { openImport } from './open-import';

const POLL_MS = 1000;
const STATUS_TEXTS: Record<UploadStatus, string> = {
  reading: 'Being read',
  previewed: 'Waiting for you to confirm',
  importing: 'Being imported',
  imported: 'Imported',
  failed: 'Not imported',
};

function DatasetRow({ dataset, onPress }: { dataset: Dataset; onPress(): void }): ReactNode {
  const { age, isDated } = ageOf(dataset);
  return (
    <ListRow
      title={dataset.name}
      detail={`${[contentsOf(dataset), ...dataset.places.slice(0, 1)].join(' · ')}\n${age}`}
      trailing={dataset.isSample ? <SampleBadge /> : isDated && <Badge label="Dated" mood="caution" />}
      onPress={onPress}
    />
  );
}

export function DataScreen(): ReactNode {
  const query = useQuery({
    ...apiQuery(getMarketData, {}, { offline: true, staleTime: 0 }),
    refetchInterval: ({ state }) => (state.data?.uploads.some(isAtWork) ? POLL_MS : false),
  });
  const [opened, setOpened] = useState<Dataset | null>(null);
  const isOnline = useIsOnline();

  function section(title: string, datasets: Dataset[]): ReactNode {
    if (datasets.length === 0) return null;
    return (
      <Section title={title} gap="none">
        {datasets.map((dataset) => (
          <DatasetRow key={dataset.id} dataset={dataset} onPress={() => setOpened(dataset)} />
        ))}
      </Section>
    );
  }

  return (
    <Screen
      title="Market data"
      backTo="/profile"
      onRefresh={query.refetch}
      footer={<Button kind="primary" icon={Upload} label="Import a file" disabled={!isOnline} onPress={openImport} />}
    >
      <QueryView query={query}>
        {({ datasets, uploads }) => (
          <>
            {uploads.length > 0 && (
              <Section title="Unfinished" gap="none">
                {uploads.map(({ id, fileName, status, progress }) => (
                  <ListRow
                    key={id}
                    title={fileName}
                    detail={STATUS_TEXTS[status]}
                    trailing={isAtWork({ status }) ? `${Math.round(100 * progress)}%` : undefined}
                    onPress={() => router.push({ pathname: '/data/import', params: { id } })}
                  />
                ))}
              </Section>
            )}
            {datasets.every(({ isSample }) => isSample) && (
              <EmptyState
                icon={Database}
                title="Bring your own market"
                message="Comps and leads come from the files that are imported here. A download from Redfin, your MLS or the county will do."
              />
            )}
            {section(
              'Only yours',
              datasets.filter(({ isPrivate }) => isPrivate),
            )}
            {section(
              'Shared with everyone',
              datasets.filter(({ isPrivate }) => !isPrivate),
            )}
          </>
        )}
      </QueryView>
      {opened && <DatasetSheet dataset={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
