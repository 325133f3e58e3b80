import EmptyState from '../../components/EmptyState';
import LoadingPlaceholder from '../../components/LoadingPlaceholder';

const STATE_PROPS = {
  error: {
    icon: 'warning-outline',
    title: 'We couldn’t load this',
    message: 'We will keep trying, or you can retry now.',
  },
  offline: {
    icon: 'cloud-offline-outline',
    title: 'Not saved on this phone',
    message: 'This will appear as soon as you reconnect.',
  },
  missing: { icon: 'search-outline', title: 'Not found', message: 'This is not in your account, or it was removed.' },
};

/** Shows why a query `result` has nothing to display: it is loading, failed, offline or missing. */
export default function QueryFallback({ result, shape }) {
  if (result.status === 'loading') {
    return <LoadingPlaceholder shape={shape} />;
  }
  const onAction = result.status === 'missing' ? undefined : result.retryQuery;
  return <EmptyState {...STATE_PROPS[result.status]} actionLabel="Retry" onAction={onAction} />;
}
