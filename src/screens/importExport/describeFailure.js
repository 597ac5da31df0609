import { describeImportError, ImportError } from '../../../domain/import/problems';
import { describeError } from '../../feedback/errorMessages';

export function describeFailure(error) {
  return error instanceof ImportError ? describeImportError(error) : describeError(error);
}
