import * as v from 'valibot';

export const IntegerSettingSchema = v.pipe(v.string(), v.digits('must be an integer'), v.transform(Number));
export const PortSettingSchema = v.pipe(IntegerSettingSchema, v.maxValue(65_535, 'must be at most 65535'));

/** The message omits the value, because a URL can contain a password. */
export function createUrlSettingSchema(...protocols: string[]): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(
      (url) => URL.canParse(url) && protocols.includes(new URL(url).protocol),
      `must be a URL with the protocol ${protocols.join(' or ')}`,
    ),
  );
}

export const HttpUrlSettingSchema = createUrlSettingSchema('https:', 'http:');
