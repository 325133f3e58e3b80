import FormTextField from '../../components/FormTextField';

export default function NotesField({ control }) {
  return (
    <FormTextField
      control={control}
      name="notes"
      label="Notes for operations"
      placeholder="Luggage, pets, catering, a car on arrival"
      multiline
    />
  );
}
