import { cn } from './cn';

interface TabsProps<Value> {
  label: string;
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of filters, of which one is chosen. */
export function Tabs<Value extends string>({ label, tabs, value, onChange }: TabsProps<Value>) {
  return (
    <div role="group" aria-label={label} className="flex gap-1 overflow-x-auto p-1">
      {tabs.map((tab) => (
        <button
          key={tab.value}
          type="button"
          aria-pressed={tab.value === value}
          onClick={() => onChange(tab.value)}
          className={cn(
            'rounded-control flex h-11 cursor-pointer items-center gap-2 px-4 text-sm font-medium whitespace-nowrap transition active:opacity-75',
            tab.value === value ? 'bg-tint text-accent' : 'text-grey hover:bg-grey-tint',
          )}
        >
          {tab.label}
          {tab.count !== undefined && <span className="text-xs tabular-nums">{tab.count}</span>}
        </button>
      ))}
    </div>
  );
}
