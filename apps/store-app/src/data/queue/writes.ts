import type { InputOf } from '@windoor/client';

type Call<Name extends keyof Calls> = { name: Name } & Calls[Name];

interface Calls {
  saveLead: InputOf<'saveLead'>;
  addFollowUp: InputOf<'addFollowUp'>;
  setLeadStatus: InputOf<'setLeadStatus'>;
  saveQuote: InputOf<'saveQuote'>;
  confirmMeasurement: InputOf<'confirmMeasurement'>;
  /** Until the photo is uploaded, `key` names its file on this device. */
  addPhoto: InputOf<'attachPhoto'>;
  detachPhoto: InputOf<'detachPhoto'>;
}

/** A change that can be made without a connection. */
export type Write = { [Name in keyof Calls]: Call<Name> }[keyof Calls];

/** A write that replaces a whole lead or quote, guarded by its revision. */
export type Save = Call<'saveLead'> | Call<'saveQuote'>;

export const isSave = (write: Write): write is Save =>
  write.name === 'saveLead' || write.name === 'saveQuote';

/** The id of the lead or quote that a write changes. */
export const recordOf = (write: Write): string => write.params.id;

/** The records whose earlier saves must reach the server before this write does. */
export const dependenciesOf = (write: Write): string[] =>
  write.name === 'saveQuote' ? [write.params.id, write.body.leadId] : [write.params.id];

export const basedOn = <S extends Save>(save: S, baseRevision: number | undefined): S => ({
  ...save,
  body: { ...save.body, baseRevision },
});
