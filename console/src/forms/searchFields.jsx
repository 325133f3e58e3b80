import { formatAirportLocation, getAirport } from '@aurelane/domain/airports';
import { searchAirports } from '@aurelane/domain/airportSearch';
import { hasAnyRole } from '@aurelane/domain/roles';
import { joinDetails } from '@aurelane/domain/text';
import { Combobox, TextInput, useCombobox } from '@mantine/core';
import { useEffect, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { useField } from './useField';
import Summary from '../components/Summary';
import { useAccountSearch } from '../data/useAccountSearch';
import { getErrorText } from '../utils/errorText';

/** An option is `{ value, label, detail }`. Typing clears the form value until an option is chosen. */
function SearchField({ name, options, searchText, onSearchChange, onValueChange, emptyText, ...inputProps }) {
  const { value, onChange, ...field } = useField(name);
  const combobox = useCombobox();
  const { selectFirstOption } = combobox;
  const firstValue = options[0]?.value;

  useEffect(() => {
    selectFirstOption();
  }, [firstValue, searchText, selectFirstOption]);

  function changeValue(nextValue, text) {
    onChange(nextValue);
    onSearchChange(text);
    onValueChange?.();
  }

  function selectOption(optionValue) {
    changeValue(optionValue, options.find((option) => option.value === optionValue).label);
    combobox.closeDropdown();
  }

  function changeSearch(event) {
    changeValue(null, event.target.value);
    combobox.openDropdown();
  }

  return (
    <Combobox store={combobox} onOptionSubmit={selectOption} keepMounted={false} width={360} position="bottom-start">
      <Combobox.Target>
        <TextInput
          {...field}
          value={searchText}
          onChange={changeSearch}
          onBlur={() => combobox.closeDropdown()}
          {...inputProps}
        />
      </Combobox.Target>
      <Combobox.Dropdown>
        <Combobox.Options className="search-options">
          {options.map((option) => (
            <Combobox.Option key={option.value} value={option.value}>
              <Summary title={option.label} detail={option.detail} />
            </Combobox.Option>
          ))}
          {options.length === 0 && <Combobox.Empty>{emptyText}</Combobox.Empty>}
        </Combobox.Options>
      </Combobox.Dropdown>
    </Combobox>
  );
}

function buildAirportOption(airport) {
  return {
    value: airport.ident,
    label: joinDetails(airport.code, airport.name),
    detail: formatAirportLocation(airport),
  };
}

export function AirportField({ name, ...inputProps }) {
  const airport = getAirport(useWatch({ name }));
  const [searchText, setSearchText] = useState(airport ? buildAirportOption(airport).label : '');
  const options = (airport ? [airport] : searchAirports(searchText)).map(buildAirportOption);
  return (
    <SearchField
      name={name}
      options={options}
      searchText={searchText}
      onSearchChange={setSearchText}
      placeholder="Code, city or airport"
      emptyText="No airport matches"
      {...inputProps}
    />
  );
}

/** Offers the active accounts that have one of `roles`. */
export function AccountField({ name, roles, ...inputProps }) {
  const [searchText, setSearchText] = useState('');
  const { errors } = useFormState({ name });
  const { data: accounts, isLoading, error } = useAccountSearch(searchText);
  const options = accounts
    .filter((account) => account.status === 'active' && hasAnyRole(account.roles, roles))
    .map((account) => ({ value: account.id, label: account.name, detail: account.email }));
  const statusText = isLoading ? 'Searching…' : 'No account matches. Try the email address.';
  return (
    <SearchField
      name={name}
      options={options}
      searchText={searchText}
      onSearchChange={setSearchText}
      placeholder="Name or email"
      emptyText={error ? getErrorText(error) : statusText}
      error={errors[name] && 'Choose an account from the list.'}
      {...inputProps}
    />
  );
}
