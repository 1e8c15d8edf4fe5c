import type { Supplier } from "@larder/contract";
import { memo } from "react";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { FollowButton } from "../follow-button";
import { openSupplier } from "../links";
import { counted } from "../wording";

export const SupplierCard = memo(function SupplierCard({ supplier }: { supplier: Supplier }) {
  const { id, name, logoUrl, productCount, deliveryArea } = supplier;
  return (
    <Card testID="supplier" padding={12} style={{ paddingVertical: 4 }}>
      <Row
        title={name}
        detail={[counted(productCount, "product"), deliveryArea].filter(Boolean).join(" · ")}
        leading={<Avatar id={id} name={name} url={logoUrl} size={48} />}
        trailing={<FollowButton supplier={supplier} />}
        onPress={() => openSupplier(id)}
      />
    </Card>
  );
});
