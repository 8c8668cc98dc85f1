import { randomInt, randomUUID } from 'node:crypto';
import { type Api, createHttpApi, type InputOf } from '@windoor/client';
import type { IssuedInvite, Session, User } from '@windoor/contract';
import type { OrderStatus } from '@windoor/domain';
import { takeSetupToken } from './setup-links';

export const PASSWORD = 'a long password';

/** A user's typed API client, with what they need to sign in. */
export type Person = Api & { user: User; token: string; identifier: string };

type LeadFields = Partial<InputOf<'saveLead'>['body']>;
interface QuoteFields {
  leadId?: string;
  widthMm?: number;
  heightMm?: number;
  qty?: number;
}

const ORDER_STEPS = ['accepted', 'in_production', 'shipped', 'installed'] as const;

export const newAccount = (displayName: string) => ({
  displayName,
  identifier: `${randomUUID()}@example.test`,
  password: PASSWORD,
});

/** A new manufacturer with one staffed store and one series, made through the real calls. */
export async function openBusiness(baseUrl: string) {
  const anonymous = createHttpApi({ baseUrl });
  const person = ({ token, user }: Session): Person => ({
    ...createHttpApi({ baseUrl, getToken: () => token }),
    token,
    user,
    identifier: user.email ?? '',
  });

  async function joinWith({ code }: IssuedInvite, displayName: string) {
    const session = await anonymous.register({ body: newAccount(displayName) });
    return person({ ...session, ...(await person(session).join({ body: { code } })) });
  }

  const setup = await anonymous.completeSetup({
    params: { token: takeSetupToken() },
    body: {
      manufacturer: { name: 'Clearview Windows' },
      admin: newAccount('Ada Admin'),
      store: { name: 'Riverside Store', city: 'Hangzhou', phone: '0571 8888 6666' },
      starterCatalogue: false,
    },
  });
  const admin = person(setup);
  const manager = await joinWith(setup.invite, 'Max Manager');
  const invite = await manager.createInvite({ body: { role: 'salesperson' } });
  const sales = await joinWith(invite, 'Sam Sales');
  const series = await admin.saveSeries({
    params: { id: randomUUID() },
    body: {
      name: 'Plain 70',
      unitPricePerM2: '500',
      minBillableM2: '1',
      colours: ['Grey', 'White'],
      openingSurcharges: { casement_left: '450', casement_right: '450' },
      active: true,
      bomItems: [
        {
          id: randomUUID(),
          material: 'Frame',
          unit: 'm',
          formula: 'perimeter',
          factor: '1',
          wastePct: '5',
        },
      ],
    },
  });

  const addLead = (fields: LeadFields = {}) =>
    sales.saveLead({
      params: { id: randomUUID() },
      body: { name: 'Li Na', phone: `138${randomInt(1e7, 1e8)}`, source: 'walk_in', ...fields },
    });

  /** One fixed window, 1000 × 1000 unless told otherwise. */
  async function draftQuote({
    leadId,
    widthMm = 1000,
    heightMm = 1000,
    qty = 1,
  }: QuoteFields = {}) {
    const panes = [{ x: 0, y: 0, w: widthMm, h: heightMm, opening: 'fixed' as const }];
    const design = {
      id: randomUUID(),
      widthMm,
      heightMm,
      panes,
      seriesId: series.id,
      colour: 'Grey',
    };
    return sales.saveQuote({
      params: { id: randomUUID() },
      body: {
        leadId: leadId ?? (await addLead()).id,
        discountPct: '0',
        lines: [{ id: randomUUID(), qty, design }],
      },
    });
  }

  async function sentQuote(fields?: QuoteFields) {
    const { id, total } = await draftQuote(fields);
    return sales.shareQuote({ params: { id }, body: { expectedTotal: total } });
  }

  async function acceptedQuote(fields?: QuoteFields) {
    const { id, version } = await sentQuote(fields);
    return sales.acceptQuote({ params: { id }, body: { version } });
  }

  async function orderIn(status: Exclude<OrderStatus, 'cancelled'>, fields?: QuoteFields) {
    const { id } = await acceptedQuote(fields);
    let order = await sales.convertQuote({ params: { id }, body: {} });
    for (const step of ORDER_STEPS) {
      if (order.status === status) break;
      const actor = step === 'installed' ? sales : admin;
      order = await actor.setOrderStatus({ params: { id: order.id }, body: { status: step } });
    }
    return order;
  }

  return {
    anonymous,
    admin,
    manager,
    sales,
    store: setup.store,
    manufacturer: setup.manufacturer,
    series,
    joinWith,
    addLead,
    draftQuote,
    sentQuote,
    acceptedQuote,
    orderIn,
  };
}

export type Business = Awaited<ReturnType<typeof openBusiness>>;
