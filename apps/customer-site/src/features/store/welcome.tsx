interface WelcomeProps {
  eyebrow: string;
  title: string;
  pitch: string;
}

export function Welcome({ eyebrow, title, pitch }: WelcomeProps) {
  return (
    <div className="grid grid-cols-[1fr_auto] items-center gap-x-4 gap-y-3">
      <div>
        <p className="text-accent text-sm font-semibold">{eyebrow}</p>
        <h1 className="mt-2 text-2xl font-extrabold text-balance sm:text-4xl">{title}</h1>
      </div>
      <OpenWindow />
      <p className="text-grey col-span-2 sm:col-span-1">{pitch}</p>
    </div>
  );
}

/** A casement that stands open to the sun and the hills. */
function OpenWindow() {
  return (
    <svg aria-hidden viewBox="0 0 132 124" className="w-28 sm:row-span-2 sm:w-48">
      <path d="M10 12h100v96H10z" className="fill-surface" />
      <circle cx="36" cy="40" r="11" className="fill-amber-tint" />
      <path d="M10 92l26-26 20 18 20-26 34 34v16H10z" className="fill-accent/20" />
      <path d="M10 100q30-18 58-5t42-3v16H10z" className="fill-accent/35" />
      <g strokeLinejoin="round" strokeLinecap="round" className="stroke-accent fill-none">
        <path d="M10 12h100v96H10zM60 12v96M3 112h107" strokeWidth="4" />
        <path d="M110 14L78 3v118l32-15z" strokeWidth="3.5" className="fill-surface/75" />
        <path d="M85 56v12" strokeWidth="3" />
        <path d="M92 36l9-8M93 46l8-7" strokeWidth="1.5" opacity=".5" />
      </g>
    </svg>
  );
}
