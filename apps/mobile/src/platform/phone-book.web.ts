interface ContactPicker {
  select(properties: ['tel']): Promise<{ tel: string[] }[]>;
}

// Only some browsers on phones have one.
const { contacts } = navigator as { contacts?: ContactPicker };

export const hasPhoneBook: boolean = contacts !== undefined;

export async function pickPhoneNumbers(): Promise<string[] | null> {
  const [card] = (await contacts?.select(['tel'])) ?? [];
  return card?.tel ?? null;
}
