import { parseIdentifier } from '@dental/core/identifier';
import { Argument } from 'commander';

export function accountArgument(): Argument {
  return new Argument('<account>', 'Egyptian mobile number or e-mail address').argParser((typed) => {
    const identifier = parseIdentifier(typed);
    if (!identifier) throw new Error(`"${typed}" is not an Egyptian mobile number or an e-mail address.`);
    return identifier;
  });
}
