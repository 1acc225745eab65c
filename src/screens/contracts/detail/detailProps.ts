import type { ContractReminder, ContractStatus } from '../../../domain/contract/contractStatus';

export interface DetailPartProps {
  reminder: ContractReminder;
  status: ContractStatus;
}
