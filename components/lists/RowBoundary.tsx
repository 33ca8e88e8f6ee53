import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { services } from '@/lib/services';

interface Props {
  /** Another row, or a new version of this one, is tried afresh. */
  row: unknown;
  render: () => ReactElement;
}

/** Keeps a row that cannot be drawn from taking its list, and the app, down with it. */
export function RowBoundary({ row, render }: Props): ReactElement {
  return (
    <ErrorBoundary
      FallbackComponent={BrokenRow}
      resetKeys={[row]}
      onError={(error) => services().reportFault(error)}
    >
      <Rendered render={render} />
    </ErrorBoundary>
  );
}

/** A component of its own, so that `render` itself runs inside the boundary. */
function Rendered({ render }: Pick<Props, 'render'>): ReactElement {
  return render();
}

function BrokenRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Fact icon="alert-circle-outline" text={t('lists.brokenRow')} />
    </Card>
  );
}
