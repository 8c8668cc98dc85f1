import { describe, expect, it } from 'vitest';
import {
  LEAD_STATUSES,
  leadStatusAfter,
  whyNotAssign,
  whyNotChange,
  whyNotSetLeadStatus,
} from './lead';
import { colleague, factory, manager, salesperson } from './testing/fixtures';

const own = { assigneeId: salesperson.id, status: 'new' };
const unassigned = { assigneeId: null };

describe('leadStatusAfter', () => {
  it.each([
    ['followed_up', 'contacted contacted measured quoted won lost'],
    ['design_saved', 'measured measured measured quoted won lost'],
    ['quote_sent', 'quoted quoted quoted quoted won quoted'],
    ['order_created', 'won won won won won won'],
    ['last_order_cancelled', 'new contacted measured quoted quoted lost'],
  ])('on %s gives %s', (progress, statuses) => {
    expect(LEAD_STATUSES.map((from) => leadStatusAfter(from, progress)).join(' ')).toBe(statuses);
  });
});

describe('who may change a lead', () => {
  it('is its assignee, a manager, or anyone in the store while it has no assignee', () => {
    expect(whyNotChange(salesperson, own)).toBeNull();
    expect(whyNotChange(manager, own)).toBeNull();
    expect(whyNotChange(colleague, unassigned)).toBeNull();
    expect(whyNotChange(colleague, own)?.code).toBe('not_your_lead');
    expect(whyNotChange(factory, unassigned)?.code).toBe('wrong_role');
  });

  it('lets a salesperson take or hand back, and only a manager pass on', () => {
    expect(whyNotAssign(salesperson, unassigned, salesperson.id)).toBeNull();
    expect(whyNotAssign(salesperson, own, null)).toBeNull();
    expect(whyNotAssign(manager, own, colleague.id)).toBeNull();
    expect(whyNotAssign(salesperson, own, colleague.id)?.code).toBe('only_manager_assigns');
    expect(whyNotAssign(colleague, own, colleague.id)?.code).toBe('not_your_lead');
  });

  it('leaves quoted and won to sharing and converting', () => {
    const byHand = LEAD_STATUSES.filter((to) => !whyNotSetLeadStatus(salesperson, own, to));
    expect(byHand).toEqual(['new', 'contacted', 'measured', 'lost']);
    expect(whyNotSetLeadStatus(manager, { ...own, status: 'won' }, 'lost')?.code).toBe(
      'lead_is_won',
    );
  });
});
