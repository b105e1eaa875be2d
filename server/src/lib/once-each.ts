/** Makes a value the first time that an owner asks, and keeps it for as long as that owner lives. */
export function onceEach<Value, Owner extends object = object>(
  make: (owner: Owner) => Value,
): (owner: Owner) => Value {
  const values = new WeakMap<Owner, Value>();
  return (owner) => {
    let value = values.get(owner);
    if (value === undefined) {
      value = make(owner);
      values.set(owner, value);
    }
    return value;
  };
}
