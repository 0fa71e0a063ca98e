import { meets, type Requirement } from '@lotlight/domain/access';
import { useMembership } from './useMembership';

export const usePermission = (requirement: Requirement) =>
  meets(useMembership(), requirement);
