export const EMPTY_MESSAGE = { body: '', photo_path: '' };

/** A photo field that is left empty means no photo. */
export const withOptionalPhoto = <Values extends typeof EMPTY_MESSAGE>(values: Values) => ({
  ...values,
  photo_path: values.photo_path || undefined,
});
