import { Fragment, type ReactElement } from 'react';

/** Labelled values. One without a value is left out. */
export function Facts({
  facts,
}: {
  facts: [label: string, value: ReactElement | string | null][];
}) {
  return (
    <dl className="grid grid-cols-[auto_minmax(0,1fr)] items-baseline gap-x-6 gap-y-2.5 text-sm">
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Fragment key={label}>
            <dt className="text-muted">{label}</dt>
            <dd className="font-medium wrap-anywhere">{value}</dd>
          </Fragment>
        ))}
    </dl>
  );
}
