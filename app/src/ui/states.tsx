import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { errorMessage } from '@/api/client';
import { useIsOnline } from '@/api/connection';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconShape } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { space, useTheme } from './theme';

interface EmptyStateProps {
  icon: IconShape;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column align="center" style={{ paddingVertical: space.xl, maxWidth: 380, width: '100%', alignSelf: 'center' }}>
      <Icon shape={icon} tone="inkMuted" size={32} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="inkMuted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button kind="primary" {...action} />}
    </Column>
  );
}

export function Loading(): ReactNode {
  return <ActivityIndicator aria-label="Loading" color={useTheme().colors.accent} style={{ padding: space.xl }} />;
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const action = { label: 'Try again', kind: 'secondary', onPress: onRetry } as const;
  return useIsOnline() ? (
    <EmptyState icon={CircleAlert} title="This did not load" message={errorMessage(error)} action={action} />
  ) : (
    <EmptyState
      icon={WifiOff}
      title="This needs a connection"
      message="It will load when you are back online."
      action={action}
    />
  );
}

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };
  children(data: Data): ReactNode;
}

/** A query's data, or else its loading, error or offline state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={() => void query.refetch()} /> : <Loading />;
}
