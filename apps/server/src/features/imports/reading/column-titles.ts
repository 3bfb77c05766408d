import type { ContactColumn } from '@desk/core/model/import';
import { fold } from '@desk/core/rules/search-words';

// What stands before or after a title to say whose or which one it is.
const which =
  '(?:contact|customer|client|user|requester|your|defaultaddress|billing|shipping|primary|main|work|business|office|home|personal|private?|other|secondary|alternate|geschaftlich|weiteres?|kunden?|haupt|professionnel|bureau|domicile|principal|trabajo|\\d+)*';

const titles: [ContactColumn, string][] = [
  [
    'email',
    '(?:e?mails?|epost|courriel|sahkoposti|correo(?:electronico)?|postaelettronica|электроннаяпочта|(?:эл)?почта|eposta|이메일|メール(?:アドレス)?|(?:电子)?邮箱)\\d*(?:add?ress?e?s?|value|id)?|(?:adresse?|adres|indirizzo|endereco|direccion)(?:de)?(?:e?mail|messagerie|electronique|correo(?:electronico)?)',
  ],
  [
    'firstName',
    '(?:first|given|fore)name|first|vorname|prenom|voornaam|fornamn|fornavn|imie|jmeno|etunimi|ad[iı]?|primeironome|имя|名',
  ],
  ['middleName', '(?:middle|additional)name|weiterevornamen|tussenvoegsel|deuxiemeprenom|segundonombre'],
  [
    'lastName',
    '(?:last|family|sur)name|last|nachname|familienname|nomdefamille|apellidos?|cognome|sobrenome|achternaam|efternamn|etternavn|nazwisko|prijmeni|sukunimi|soyad[iı]?|фамилия|姓',
  ],
  [
    'name',
    '(?:full|display|anzeige|vollstandiger)?name|contact(?:person)?|customer|client|person|kunde|kontakt|ansprechpartner|nom(?:complet)?|nombre(?:completo)?|nome(?:completo)?|naam|namn|navn|фио|氏名|名前|姓名|ad[iı]?soyad[iı]?|imieinazwisko|nombreyapellidos?|nomeecognome|nimi|이름|성명',
  ],
  [
    'phone',
    '(?:(?:mobile?|cell)?(?:phone|telephone|telefon[eo]?|telefoon|tel)|mobile?|cell|handy|portable|movil|celular|cellulare|телефон|電話(?:番号)?|电话|전화번호|전화)\\d*(?:number|nummer|numero|no|nr|value|mobile?)?',
  ],
  [
    'organization',
    '(?:organi[sz]ation|org|company|employer|firma|firmen|unternehmen|societe|entreprise|empresa|compania|azienda|societa|bedrijf|foretag|компания|организация|会社名?|公司|sirket|회사명|회사)\\d*(?:name)?|accountname',
  ],
];

const patterns = titles.map(([column, words]) => ({
  column,
  pattern: new RegExp(`^${which}(?:${fold(words)})${which}$`),
}));

/** What a column holds, going by its title in any spelling: "E-mail 1 - Value", "EmailAddress", "first_name". */
export function columnTitled(title: string): ContactColumn | null {
  if (title.length > 60 || title.includes('@')) return null;
  const letters = fold(title).replace(/[^\p{L}\p{N}]/gu, '');
  // "Business name" and "User name" are not the person's.
  if (letters === 'businessname') return 'organization';
  if (letters === 'username' || /\d{3}/.test(letters)) return null;
  return patterns.find(({ pattern }) => pattern.test(letters))?.column ?? null;
}
