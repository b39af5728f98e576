import { CountryCodeSchema } from '@business-travel/domain/places';
import type { IsoDate } from '@business-travel/domain/time';
import type { VisaRequirement, VisaRule } from '@business-travel/domain/visas';
import * as v from 'valibot';
import { OperatorError } from '../../operator-error';

const REQUIREMENTS = new Map<string, VisaRequirement>([
  ['visa free', 'free'],
  ['visa on arrival', 'on_arrival'],
  ['eta', 'eta'],
  ['e-visa', 'e_visa'],
  ['visa required', 'required'],
  ['no admission', 'no_admission'],
]);

const CountryKeySchema = v.pipe(v.string(), v.toUpperCase(), CountryCodeSchema);
const CellSchema = v.object({
  status: v.pipe(v.string(), v.trim(), v.toLowerCase()),
  days: v.nullish(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(36_500))),
});
// `trim` also removes a byte order mark.
const MatrixSchema = v.pipe(
  v.string(),
  v.trim(),
  v.parseJson(),
  v.record(CountryKeySchema, v.record(CountryKeySchema, CellSchema)),
);

/** Reads the Passport Index JSON format. A pair with an unknown status is skipped, so the app shows it as unknown. */
export function parseVisaMatrix(
  text: string,
  checkedAt: IsoDate,
): { rules: VisaRule[]; skippedCount: number } {
  const result = v.safeParse(MatrixSchema, text, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new OperatorError(
      `The source must be JSON like {"GB": {"US": {"status": "eta", "days": 90}}}. At ${v.getDotPath(issue) ?? 'its root'}: ${issue.message}`,
    );
  }
  const cells = Object.entries(result.output).flatMap(([passportCountry, row]) =>
    Object.entries(row).map(([destinationCountry, cell]) => ({
      passportCountry,
      destinationCountry,
      ...cell,
    })),
  );
  const rules = cells.flatMap(({ status, days, ...countries }) => {
    const requirement = REQUIREMENTS.get(status);
    return requirement ? { ...countries, requirement, maxStayDays: days ?? null, checkedAt } : [];
  });
  if (rules.length === 0) throw new OperatorError('The source has no rule with a known status.');
  return { rules, skippedCount: cells.length - rules.length };
}
