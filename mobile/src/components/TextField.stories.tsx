import { Section } from './Section';
import { TextField } from './TextField';

export default { title: 'TextField' };

export const Form = () => (
  <Section>
    <TextField
      label="Email"
      inputMode="email"
      defaultValue="alex@example.com"
    />
    <TextField label="Password" secure error="Enter your password" />
    <TextField label="Note" multiline placeholder="Optional" />
  </Section>
);
