import type { Dealership, Membership } from '@lotlight/domain/account';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

export interface DealershipsState {
  /** Null until they have been loaded. */
  memberships: Membership[] | null;
  activeId: string | null;
}

export const NO_DEALERSHIPS: DealershipsState = {
  memberships: null,
  activeId: null,
};

export const useDealerships = create(() => NO_DEALERSHIPS);

export const membershipAt = (
  memberships: Membership[] | null,
  dealershipId: string | null,
) => memberships?.find(({ dealership }) => dealership.id === dealershipId);

export const selectActiveMembership = (state: DealershipsState) =>
  membershipAt(state.memberships, state.activeId);

export const activateDealership = (activeId: string) =>
  useDealerships.setState({ activeId });

/** Keeps the active dealership while it is allowed. An only one needs no choosing. */
export const setMemberships = (memberships: Membership[]) =>
  useDealerships.setState(state => {
    const only = memberships.length === 1 ? memberships[0] : undefined;
    const active = membershipAt(memberships, state.activeId) ?? only;
    return replaceEqualDeep(state, {
      memberships,
      activeId: active?.dealership.id ?? null,
    });
  });

export const updateDealership = (dealership: Dealership) =>
  useDealerships.setState(({ memberships }) => ({
    memberships:
      memberships?.map(membership =>
        membership.dealership.id === dealership.id
          ? { ...membership, dealership }
          : membership,
      ) ?? null,
  }));
